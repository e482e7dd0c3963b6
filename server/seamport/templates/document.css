/* The A4 design that every printed document shares. It is black on white, so that it survives a fax or a scan. */
@page {
  size: A4;
  margin: 12mm 12mm 15mm;
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    font: 7.5pt Helvetica, Arial, sans-serif;
    color: #555;
  }
}

* {
  box-sizing: border-box;
}
html {
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body {
  margin: 0;
  font: 8.5pt/1.25 Helvetica, Arial, 'PingFang SC', 'Noto Sans CJK SC', sans-serif;
  color: #111;
  overflow-wrap: break-word;
}
main {
  position: relative;
  /* Keeps the outer borders of collapsed tables inside the page area. */
  padding: 0 1pt;
}
@media screen {
  main {
    width: 210mm;
    min-height: 297mm;
    margin: 24px auto;
    padding: 12mm;
    background: #fff;
    box-shadow: 0 2px 12px rgb(0 0 0 / 18%);
  }
}

header {
  display: flex;
  justify-content: space-between;
  align-items: flex-end;
  gap: 8mm;
  margin-bottom: 3.5mm;
  padding-bottom: 2.5mm;
  border-bottom: 1.5pt solid #111;
}
.letterhead {
  min-width: 0;
  font-size: 8pt;
  color: #444;
}
.letterhead strong {
  display: block;
  font-size: 13pt;
  color: #111;
}
h1 {
  flex: none;
  margin: 0;
  font-size: 15pt;
  letter-spacing: 0.04em;
  text-align: right;
  text-transform: uppercase;
}
h2 {
  margin: 4mm 0 1.5mm;
  font-size: 8.5pt;
  letter-spacing: 0.04em;
  text-transform: uppercase;
  break-after: avoid;
}
.stamp {
  margin-bottom: 3.5mm;
  padding: 1.5mm;
  border: 1.5pt solid #b71c1c;
  color: #b71c1c;
  font-size: 11pt;
  font-weight: bold;
  letter-spacing: 0.06em;
  text-align: center;
  text-transform: uppercase;
}

table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
th,
td {
  padding: 0.75mm 1.8mm;
  text-align: left;
  vertical-align: top;
}
tr,
.unbroken {
  break-inside: avoid;
}

.fields {
  margin-bottom: 3.5mm;
}
.fields td {
  height: 8.5mm;
  border: 0.6pt solid #111;
}
.label {
  display: block;
  font-size: 6.5pt;
  letter-spacing: 0.05em;
  color: #555;
  text-transform: uppercase;
}
.text {
  white-space: pre-line;
}

.lines {
  margin-bottom: 3.5mm;
}
.lines th {
  border-top: 0.6pt solid #111;
  border-bottom: 0.6pt solid #111;
  background: #eee;
  font-size: 7pt;
  text-transform: uppercase;
  vertical-align: bottom;
}
.lines th.verbatim {
  font-size: 8pt;
  text-transform: none;
}
.lines .reference th {
  padding: 0 0 1mm;
  border: 0;
  background: none;
  font-weight: normal;
  color: #555;
  text-transform: none;
}
.lines td {
  border-bottom: 0.4pt solid #bbb;
}
.lines .total {
  break-before: avoid;
}
.lines .total td {
  border-top: 0.8pt solid #111;
  border-bottom: 0.8pt solid #111;
  font-weight: bold;
}
.compact {
  font-size: 8pt;
}
.compact th,
.compact td {
  padding-right: 1.2mm;
  padding-left: 1.2mm;
}
.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.size-qty {
  display: inline-block;
  max-width: 100%;
}

.progress {
  margin: 1.2mm 0 0.6mm;
  background: #ddd;
}
.progress div {
  height: 1.6mm;
  background: #111;
}

.signatures {
  display: flex;
  justify-content: space-between;
  margin-top: 4mm;
}
.signature {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  width: 77mm;
}
.signature:only-child {
  margin-left: auto;
}
.signature-line {
  margin-top: 15mm;
  padding-top: 1mm;
  border-top: 0.6pt solid #111;
}
