{#- Suppliers are usually in China, so each English label has its Chinese term beside it. -#}
{% extends "document.html" %}
{% from "parts.html" import address_field, field, fields, notes_row, reference_row, signature %}

{% block title %}Purchase order<br />采购单{% endblock %}

{% block content %}
{% set currency = purchase_order.currency %}
{% call fields() %}
<tr>
  {{ address_field("Supplier 供方", supplier.name, [supplier.address, [supplier.contact_name, supplier.phone] | select | join(" · ")] | select | join("\n")) }}
  {{ field("PO no. 采购单号", reference, bold=true) }}
  {{ field("Date 下单日期", purchase_order.ordered_date | date) }}
</tr>
<tr>
  {{ field("Deliver by 交货日期", purchase_order.expected_date | date, bold=true) }}
  {{ field("Payment 付款条件", supplier.payment_terms_days ~ " days after delivery" if supplier.payment_terms_days else "On delivery") }}
</tr>
<tr>
  {{ address_field("Buyer and delivery address 需方及收货地址", company.name, company.address, rows=1) }}
  {{ field("Contact 联系人", contact.name) }}
  {{ field("Our reference 订单号", order_numbers | join(", ")) }}
</tr>
{% endcall %}
<table class="lines">
  <colgroup>
    <col style="width: 6%" /><col style="width: 15%" /><col /><col style="width: 13%" /><col style="width: 8%" />
    <col style="width: 15%" /><col style="width: 17%" />
  </colgroup>
  <thead>
    {{ reference_row("Purchase order " ~ reference, 7) }}
    <tr>
      <th>No.<br />序号</th>
      <th>Code<br />物料编码</th>
      <th>Material<br />物料名称</th>
      <th class="number">Quantity<br />数量</th>
      <th>Unit<br />单位</th>
      <th class="number">Price ({{ currency }})<br />单价</th>
      <th class="number">Amount ({{ currency }})<br />金额</th>
    </tr>
  </thead>
  <tbody>
    {% for line in lines %}
    {% set material = materials[line.material_id] %}
    <tr>
      <td>{{ loop.index }}</td>
      <td>{{ material.code }}</td>
      <td>{{ material.name }}</td>
      <td class="number">{{ line.qty | number }}</td>
      <td>{{ material.unit }}</td>
      <td class="number">{{ line.price | price(currency) }}</td>
      <td class="number">{{ (line.qty * line.price) | amount(currency) }}</td>
    </tr>
    {% endfor %}
    <tr class="total">
      <td colspan="5">TOTAL 合计</td>
      <td class="number" colspan="2">{{ currency }} {{ purchase_order.total_amount | amount(currency) }}</td>
    </tr>
  </tbody>
</table>
<div class="unbroken">
  {% call fields() %}
  <tr>{{ field("Total in words", "SAY " ~ purchase_order.total_amount | spell_amount(currency), columns=4, bold=true) }}</tr>
  {{ notes_row(purchase_order.notes, "Remarks 备注") }}
  {% endcall %}
  <div>Please quote the PO number on delivery notes and invoices. 送货单及发票请注明采购单号。</div>
  <div class="signatures">
    {{ signature(supplier.name, "Confirmed by the supplier 供方签章") }}
    {{ signature(company.name, "For the buyer 需方签章") }}
  </div>
</div>
{% endblock %}
