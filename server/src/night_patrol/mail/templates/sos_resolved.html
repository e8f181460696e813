{% extends "layout.html" %}
{% block content %}
<h1 style="margin: 0 0 12px; font-size: 22px">SOS ended at {{ resolution_time }}</h1>
<p>{{ alert.guard_name }} raised an SOS at {{ start_time }} and marked themselves safe at {{ resolution_time }}, before their phone could send it.</p>
{% include "sos_details.html" %}
<p style="margin-bottom: 0">This SOS is closed, so it is not on the Dashboard. Call the guard to find out what happened.</p>
{% endblock %}
