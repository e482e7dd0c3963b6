{# One box of a `fields` table. The table has four equal columns. #}
{% macro field(label, value, columns=1, rows=1, bold=false) %}
<td colspan="{{ columns }}" rowspan="{{ rows }}">
  <span class="label">{{ label }}</span>
  {% if bold %}
  <strong class="text">{{ value }}</strong>
  {% else %}
  <span class="text">{{ value }}</span>
  {% endif %}
</td>
{% endmacro %}

{% macro fields() %}
<table class="fields">
  <colgroup><col span="4" style="width: 25%" /></colgroup>
  {{ caller() }}
</table>
{% endmacro %}

{% macro address_field(label, name, address, rows=2) %}
<td colspan="2" rowspan="{{ rows }}">
  <span class="label">{{ label }}</span>
  <strong>{{ name }}</strong>
  <div class="text">{{ address }}</div>
</td>
{% endmacro %}

{% macro notes_row(notes, label="Remarks") %}
{% if notes %}
<tr>{{ field(label, notes, columns=4) }}</tr>
{% endif %}
{% endmacro %}

{# Part of the table header, so that it repeats on every page and identifies a loose sheet. #}
{% macro reference_row(text, columns) %}
<tr class="reference"><th colspan="{{ columns }}">{{ text }}</th></tr>
{% endmacro %}

{% macro signature(name, caption="Authorised signature and stamp") %}
<div class="signature">
  <strong>{{ name }}</strong>
  <span class="label signature-line">{{ caption }}</span>
</div>
{% endmacro %}

{% macro priced_lines(reference, style_no, lines, currency, total_amount) %}
<table class="lines">
  <colgroup>
    <col style="width: 6%" /><col style="width: 16%" /><col /><col style="width: 11%" />
    <col style="width: 13%" /><col style="width: 16%" /><col style="width: 18%" />
  </colgroup>
  <thead>
    {{ reference_row(reference, 7) }}
    <tr>
      <th>No.</th>
      <th>Style no.</th>
      <th>Colour</th>
      <th>Size</th>
      <th class="number">Qty (pcs)</th>
      <th class="number">Unit price ({{ currency }})</th>
      <th class="number">Amount ({{ currency }})</th>
    </tr>
  </thead>
  <tbody>
    {% for line in lines %}
    <tr>
      <td>{{ loop.index }}</td>
      <td>{{ style_no }}</td>
      <td>{{ line.colour }}</td>
      <td>{{ line.size }}</td>
      <td class="number">{{ line.qty | number }}</td>
      <td class="number">{{ line.unit_price | price(currency) }}</td>
      <td class="number">{{ (line.qty * line.unit_price) | amount(currency) }}</td>
    </tr>
    {% endfor %}
    <tr class="total">
      <td colspan="4">TOTAL</td>
      <td class="number">{{ lines | sum("qty") | number }}</td>
      <td class="number" colspan="2">{{ currency }} {{ total_amount | amount(currency) }}</td>
    </tr>
  </tbody>
</table>
{% endmacro %}

{# Pieces by colour and size. Wide size ranges continue in further tables, and the last one carries the totals. #}
{% macro size_summary(heading, colours, sizes, pieces) %}
{% for size_group in sizes | batch(10) %}
{% set has_totals = loop.last %}
<div class="unbroken">
  {% if loop.first %}
  <h2>{{ heading }}</h2>
  {% endif %}
  <table class="lines compact">
    <thead>
      <tr>
        <th style="width: 14%">Colour</th>
        {% for size in size_group %}
        <th class="number verbatim">{{ size }}</th>
        {% endfor %}
        <th class="number" style="width: 9%">{{ "All sizes" if has_totals }}</th>
      </tr>
    </thead>
    <tbody>
      {% for colour in colours %}
      <tr>
        <td>{{ colour }}</td>
        {% for size in size_group %}
        <td class="number">{{ pieces.by_cell[colour, size] | number if pieces.by_cell[colour, size] else "–" }}</td>
        {% endfor %}
        <td class="number"><strong>{{ pieces.by_colour[colour] | number if has_totals }}</strong></td>
      </tr>
      {% endfor %}
      <tr class="total">
        <td>TOTAL</td>
        {% for size in size_group %}
        <td class="number">{{ pieces.by_size[size] | number }}</td>
        {% endfor %}
        <td class="number">{{ pieces.by_cell.total() | number if has_totals }}</td>
      </tr>
    </tbody>
  </table>
</div>
{% endfor %}
{% endmacro %}
