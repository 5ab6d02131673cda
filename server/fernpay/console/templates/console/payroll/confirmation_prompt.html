{% load unfold %}
{% url "console:payroll_payrollrun_confirm" section.run.id as confirm_url %}
<section class="card run-toolbar">
  <div>
    <h2>Ready to confirm</h2>
    <p class="muted">This is a preview. Nothing has been paid yet.</p>
  </div>
  {% component "unfold/components/button.html" with href=confirm_url|add:"?fingerprint="|add:section.run.fingerprint size="md" %}Confirm and pay{% endcomponent %}
</section>
