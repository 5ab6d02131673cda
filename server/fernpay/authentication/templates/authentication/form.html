{% load allauth %}
<form method="post">
  {% csrf_token %}
  {% element fields form=form %}{% endelement %}
  {{ redirect_field }}
  <button class="button">{{ submit_label }}</button>
</form>
