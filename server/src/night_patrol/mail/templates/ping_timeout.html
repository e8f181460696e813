{% extends "layout.html" %}
{% block content %}
<h1 style="margin: 0 0 12px; font-size: 22px">No signal from {{ guard.name }}</h1>
<p>Their phone has been silent since <strong>{{ last_contact_time }}</strong>, on shift at {{ site_name }}. Please check that they are safe.</p>
{% if guard.phone %}
<p><a href="tel:{{ guard.phone | dial_string }}" style="display: block; padding: 14px; background: #4a66db; border-radius: 12px; color: #ffffff; font-weight: bold; text-align: center; text-decoration: none">Call {{ guard.phone }}</a></p>
{% else %}
<p>They have no phone number saved.</p>
{% endif %}
{% if battery_percent is not none %}
<p>Battery at last contact: {{ battery_percent }}%</p>
{% endif %}
<p>The phone may be off, out of battery or out of coverage. Open Night Patrol to see its last position and acknowledge this alert.</p>
{% endblock %}
