// django-unfold reads the system's colour scheme only when a page loads.
matchMedia('(prefers-color-scheme: dark)').addEventListener('change', (event) => {
  const root = document.documentElement;
  if (window.Alpine?.$data(root).adminTheme === 'auto') {
    root.classList.toggle('dark', event.matches);
  }
});
