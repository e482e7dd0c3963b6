{#- The boxes that an invoice and its packing list share. -#}
{% from "parts.html" import address_field, field, fields %}
{% call fields() %}
<tr>
  {{ address_field("Seller / exporter", company.english_name or company.name, company.address) }}
  {{ field("Invoice no.", invoice.doc_no, bold=true) }}
  {{ field("Invoice date", invoice.date | date) }}
</tr>
<tr>
  {% if document is sameas invoice %}
  {{ field("Sales order no.", order.order_no) }}
  {{ field("Currency", order.currency) }}
  {% else %}
  {{ field("Packing list no.", document.doc_no, bold=true) }}
  {{ field("Packing list date", document.date | date) }}
  {% endif %}
</tr>
<tr>
  {{ address_field("Buyer", customer.name, customer.address or customer.country) }}
  {{ field("Customer PO no.", order.customer_po_no) }}
  {{ field("L/C no.", invoice.lc_no) }}
</tr>
<tr>
  {{ field("Trade terms", invoice.trade_terms) }}
  {{ field("Country of origin", invoice.origin) }}
</tr>
<tr>
  {{ field("Consignee", invoice.consignee, columns=2, rows=2) }}
  {{ field("Port of loading", invoice.port_of_loading) }}
  {{ field("Port of discharge", invoice.port_of_discharge) }}
</tr>
<tr>{{ field("Vessel / voyage", invoice.vessel, columns=2) }}</tr>
<tr>
  {{ field("Marks and numbers", invoice.shipping_marks or "N/M", columns=2, rows=2) }}
  {{ field("Description of goods", invoice.description, columns=2) }}
</tr>
<tr>
  {{ field("Composition", invoice.composition) }}
  {{ field("HS code", invoice.hs_code) }}
</tr>
{% endcall %}
