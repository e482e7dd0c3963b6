{% extends "document.html" %}
{% from "parts.html" import address_field, field, fields, size_summary %}

{% block title %}Order status report{% endblock %}

{% block content %}
{% call fields() %}
<tr>
  {{ address_field("Customer", customer.name, customer.address or customer.country) }}
  {{ field("Customer PO no.", order.customer_po_no, bold=true) }}
  {{ field("Report date", today | date) }}
</tr>
<tr>
  {{ field("Our order no.", reference) }}
  {{ field("Your contact", owner.name) }}
</tr>
<tr>
  {{ field("Style", sample.style_no ~ " · " ~ sample.name if sample else "", columns=2) }}
  {{ field("Order quantity", (order.total_qty | number) ~ " pcs") }}
  {{ field("Trade terms", order.trade_terms) }}
</tr>
<tr>
  {{ field("Status", stage_name, columns=2, bold=true) }}
  {{ field("Agreed ship date", order.ship_date | date) }}
  {% if forecast_ship_date %}
  {{ field("Expected ship date", forecast_ship_date | date, bold=true) }}
  {% else %}
  {{ field("Shipped on", order.shipped_date | date, bold=true) }}
  {% endif %}
</tr>
{% endcall %}

<h2>Progress</h2>
{% call fields() %}
<tr>
  {% for name, qty, percentage in progress %}
  <td>
    <span class="label">{{ name }}</span>
    <strong>{{ qty | number }} pcs</strong> · {{ percentage | number }}%
    <div class="progress"><div style="width: {{ percentage }}%"></div></div>
  </td>
  {% endfor %}
</tr>
{% endcall %}

{% if milestones %}
<h2>Time and action calendar</h2>
<table class="lines">
  <thead>
    <tr><th style="width: 40%">Step</th><th>Planned</th><th>Actual</th><th>Status</th></tr>
  </thead>
  <tbody>
    {% for name, planned_date, completed_date in milestones %}
    <tr>
      <td>{{ name }}</td>
      <td>{{ planned_date | date }}</td>
      <td>{{ completed_date | date or "–" }}</td>
      {% if completed_date %}
      <td><strong>Done</strong></td>
      {% else %}
      <td>{{ "Pending" if planned_date < today else "Scheduled" }}</td>
      {% endif %}
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endif %}

{% if shipments %}
<h2>Shipments</h2>
<table class="lines">
  <thead>
    <tr><th style="width: 18%">Date</th><th>Vessel / voyage</th><th>B/L no.</th><th class="number" style="width: 15%">Qty (pcs)</th></tr>
  </thead>
  <tbody>
    {% for shipment in shipments %}
    <tr>
      <td>{{ shipment.date | date }}</td>
      <td>{{ shipment.vessel }}</td>
      <td>{{ shipment.bill_of_lading_no }}</td>
      <td class="number">{{ shipment.total_qty | number }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endif %}

{{ size_summary("Ordered colours and sizes", order.colours, order.sizes, pieces) }}
{% endblock %}
