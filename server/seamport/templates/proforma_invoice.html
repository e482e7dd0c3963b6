{% extends "document.html" %}
{% from "parts.html" import address_field, field, fields, priced_lines, signature %}

{% block title %}Proforma invoice{% endblock %}

{% block content %}
{% call fields() %}
<tr>
  {{ address_field("Seller", company.english_name or company.name, company.address) }}
  {{ field("Proforma invoice no.", reference, bold=true) }}
  {{ field("Date", order.order_date | date) }}
</tr>
<tr>
  {{ field("Customer PO no.", order.customer_po_no) }}
  {{ field("Trade terms", trade_terms) }}
</tr>
<tr>
  {{ address_field("Buyer", customer.name, customer.address or customer.country) }}
  {{ field("Port of loading", order.port_of_loading) }}
  {{ field("Port of discharge", order.port_of_discharge) }}
</tr>
<tr>
  {{ field("Shipment by", order.ship_date | date) }}
  {{ field("Quantity tolerance", "± " ~ (order.tolerance_pct | number) ~ "%") }}
</tr>
{% if sample %}
<tr>
  {{ field("Description of goods", sample.name, columns=2) }}
  {{ field("Composition", sample.composition) }}
  {{ field("HS code", sample.hs_code) }}
</tr>
{% endif %}
{% endcall %}
{{ priced_lines("Proforma invoice " ~ reference, sample.style_no if sample else "", lines, order.currency, order.total_amount) }}
<div class="unbroken">
  {% call fields() %}
  <tr>{{ field("Total in words", "SAY " ~ order.total_amount | spell_amount(order.currency), columns=4, bold=true) }}</tr>
  <tr>
    {{ field("Beneficiary’s bank", company.bank_details, columns=2, rows=2 if deposit_amount else 1) }}
    {{ field("Payment terms", payment_terms, columns=2) }}
  </tr>
  {% if deposit_amount %}
  <tr>
    {{ field("Deposit", order.currency ~ " " ~ deposit_amount | amount(order.currency), bold=true) }}
    {{ field("Balance", order.currency ~ " " ~ (order.total_amount - deposit_amount) | amount(order.currency)) }}
  </tr>
  {% endif %}
  {% endcall %}
  <div class="signatures">
    {{ signature(customer.name, "Accepted by the buyer") }}
    {{ signature(company.english_name or company.name) }}
  </div>
</div>
{% endblock %}
