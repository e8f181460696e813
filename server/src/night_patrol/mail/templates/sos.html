{% extends "layout.html" %}
{% block content %}
<h1 style="margin: 0 0 12px; color: #d92d4b; font-size: 22px">{{ alert.guard_name }} needs help{{ " near " ~ alert.nearest_checkpoint_name if alert.nearest_checkpoint_name }}</h1>
{% if is_reminder %}
<p><strong>Nobody has acknowledged this SOS yet.</strong></p>
{% endif %}
{% include "sos_details.html" %}
<p style="margin-bottom: 0">Open Night Patrol to acknowledge it and see the latest position.</p>
{% endblock %}
