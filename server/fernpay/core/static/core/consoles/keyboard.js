// django-unfold opens its menus and filters from elements that only a pointer can reach.
document.addEventListener('DOMContentLoaded', () => {
  const selector = '.cursor-pointer[x-on\\:click]:not(button, [href])';
  for (const element of document.querySelectorAll(selector)) {
    element.tabIndex = 0;
    element.role = 'button';
    element.addEventListener('keydown', (event) => {
      if (event.key === 'Enter' || event.key === ' ') {
        event.preventDefault();
        element.click();
      }
    });
  }
});
