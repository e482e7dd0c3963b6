{% extends "document.html" %}
{% from "parts.html" import field, fields, notes_row, reference_row, signature, size_summary %}

{% block title %}Packing list{% endblock %}

{% block content %}
{% include "shipping_header.html" %}
<table class="lines compact">
  <colgroup>
    <col style="width: 10%" /><col style="width: 6%" /><col /><col style="width: 6%" /><col style="width: 8%" />
    <col style="width: 11.5%" /><col style="width: 9%" /><col style="width: 9%" /><col style="width: 12%" />
    <col style="width: 7.5%" />
  </colgroup>
  <thead>
    {{ reference_row(["Packing list " ~ reference, "Invoice " ~ invoice.doc_no, "Style " ~ style_no if style_no] | select | join(" · "), 10) }}
    <tr>
      <th>Carton no.</th>
      <th class="number">Ctns</th>
      <th>Colour, size × pcs per carton</th>
      <th class="number">Pcs / ctn</th>
      <th class="number">Total pcs</th>
      <th class="number">N.W. / G.W. per ctn (kg)</th>
      <th class="number">Total N.W. (kg)</th>
      <th class="number">Total G.W. (kg)</th>
      <th class="number">L × W × H (cm)</th>
      <th class="number">CBM</th>
    </tr>
  </thead>
  <tbody>
    {% for row in rows %}
    {% set carton = row.carton_range %}
    <tr>
      <td>{{ row.first_carton_no }}{{ "–" ~ (row.first_carton_no + carton.carton_count - 1) if carton.carton_count > 1 }}</td>
      <td class="number">{{ carton.carton_count | number }}</td>
      <td>
        {% for colour, items in carton.contents | groupby("colour", case_sensitive=true) %}
        <div>
          <strong>{{ colour }}</strong>
          {% for item in items %}
          <span class="size-qty">{{ item.size }} × {{ item.qty | number }}{{ "," if not loop.last }}</span>
          {% endfor %}
        </div>
        {% endfor %}
      </td>
      <td class="number">{{ carton.contents | sum("qty") | number }}</td>
      <td class="number">{{ row.totals.total_qty | number }}</td>
      <td class="number">{{ carton.net_kg | number(2) }} / {{ carton.gross_kg | number(2) }}</td>
      <td class="number">{{ row.totals.net_kg | number(2) }}</td>
      <td class="number">{{ row.totals.gross_kg | number(2) }}</td>
      <td class="number">{{ carton.length_cm | number }} × {{ carton.width_cm | number }} × {{ carton.height_cm | number }}</td>
      <td class="number">{{ row.totals.cbm | number(3) }}</td>
    </tr>
    {% endfor %}
    <tr class="total">
      <td>TOTAL</td>
      <td class="number">{{ document.cartons | number }}</td>
      <td></td>
      <td class="number" colspan="2">{{ document.total_qty | number }}</td>
      <td class="number" colspan="2">{{ document.net_kg | number(2) }}</td>
      <td class="number">{{ document.gross_kg | number(2) }}</td>
      <td class="number" colspan="2">{{ document.cbm | number(3) }}</td>
    </tr>
  </tbody>
</table>
{{ size_summary("Colour and size summary · " ~ reference, colours, sizes, pieces) }}
<div class="unbroken">
  {% call fields() %}
  {% set carton_words = (document.cartons | spell_integer | upper) ~ (" CARTON" if document.cartons == 1 else " CARTONS") %}
  <tr>{{ field("Total packages", "SAY " ~ carton_words ~ " ONLY", columns=4, bold=true) }}</tr>
  <tr>
    {{ field("Total quantity", (document.total_qty | number) ~ " pcs") }}
    {{ field("Total net weight", (document.net_kg | number(2)) ~ " kg") }}
    {{ field("Total gross weight", (document.gross_kg | number(2)) ~ " kg") }}
    {{ field("Total measurement", (document.cbm | number(3)) ~ " m³") }}
  </tr>
  {{ notes_row(document.notes) }}
  {% endcall %}
  <div class="signatures">{{ signature(company.english_name or company.name) }}</div>
</div>
{% endblock %}
