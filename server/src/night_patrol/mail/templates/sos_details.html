{% set button_style = "display: block; margin: 12px 0; padding: 14px; border-radius: 12px; color: #ffffff; font-weight: bold; text-align: center; text-decoration: none" %}
{% set label_style = "padding: 4px 16px 4px 0; color: #566080; vertical-align: baseline" %}
{% if alert.guard_phone %}
<a href="tel:{{ alert.guard_phone | dial_string }}" style="{{ button_style }}; background: {{ "#0e1226" if alert.resolved_at else "#d92d4b" }}">Call {{ alert.guard_phone }}</a>
{% endif %}
{% if position %}
<a href="{{ position.map_url }}" style="{{ button_style }}; background: #4a66db">Open the map</a>
{% endif %}
<table role="presentation" style="border-collapse: collapse; font: inherit">
  <tr><td style="{{ label_style }}">Site</td><td style="vertical-align: baseline">{{ alert.site_name or "None assigned" }}</td></tr>
  <tr><td style="{{ label_style }}">Raised</td><td style="vertical-align: baseline">{{ local_time }}{% if delay %}<br />It took {{ delay }} to arrive from the guard’s phone.{% endif %}</td></tr>
  <tr><td style="{{ label_style }}">Phone</td><td style="vertical-align: baseline">{{ alert.guard_phone or "No number saved" }}</td></tr>
  <tr><td style="{{ label_style }}">Position</td><td style="vertical-align: baseline">{% if position %}{{ position.coordinates }} ({{ position.age }} old){% else %}Position unknown{% endif %}</td></tr>
</table>
