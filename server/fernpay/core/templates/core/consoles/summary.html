<div class="card">{% include "core/consoles/facts.html" with facts=summary %}</div>
