<section class="empty-state" role="status">
  {% if section.run.status == "paying" %}
    <span class="material-symbols-outlined" aria-hidden="true">payments</span>
    <h2>Paying everyone</h2>
    <p class="muted">All payments land together at the end. You can leave this page.</p>
  {% else %}
    <span class="material-symbols-outlined" aria-hidden="true">calculate</span>
    <h2>Calculating the preview</h2>
    <p class="muted">Nothing is paid until you confirm. You can leave this page.</p>
  {% endif %}
  <progress class="run-progress" max="100" value="{{ section.percent }}" aria-label="Progress"></progress>
  <p class="money">{{ section.percent }}%</p>
</section>
