{% extends "document.html" %}
{% from "parts.html" import field, fields, notes_row, priced_lines, signature %}

{% block title %}Commercial invoice{% endblock %}

{% block content %}
{% include "shipping_header.html" %}
{{ priced_lines("Invoice " ~ reference, style_no, lines, order.currency, invoice.total_amount) }}
<div class="unbroken">
  {% call fields() %}
  <tr>{{ field("Total in words", "SAY " ~ invoice.total_amount | spell_amount(order.currency), columns=4, bold=true) }}</tr>
  <tr>
    {{ field("Beneficiary’s bank", company.bank_details, columns=2, rows=2) }}
    {{ field("Payment terms", payment_terms, columns=2) }}
  </tr>
  <tr>
    {% if packing_list %}
    {% set weights = (packing_list.net_kg | number(2)) ~ " / " ~ (packing_list.gross_kg | number(2)) %}
    {{ field("Cartons / CBM", (packing_list.cartons | number) ~ " / " ~ (packing_list.cbm | number(3))) }}
    {{ field("Net / gross weight (kg)", weights) }}
    {% else %}
    {{ field("Total quantity", (invoice.total_qty | number) ~ " pcs", columns=2) }}
    {% endif %}
  </tr>
  {{ notes_row(invoice.notes) }}
  {% endcall %}
  <div class="signatures">
    <div>We certify that this invoice is true and correct.</div>
    {{ signature(company.english_name or company.name) }}
  </div>
</div>
{% endblock %}
