/** Lists the fields of a queued request body that the user can correct. Other fields are resent unchanged. */

/** How each request field is edited. A field name means the same in every request of the API. */
const FIELD_KINDS = {
  title: 'text',
  name: 'text',
  code: 'text',
  styleNo: 'text',
  lcNo: 'text',
  contractNo: 'text',
  declarationNo: 'text',
  customerPoNo: 'text',
  country: 'text',
  email: 'text',
  text: 'longText',
  notes: 'longText',
  note: 'longText',
  reason: 'longText',
  assigneeId: 'user',
  recipientId: 'user',
  ownerId: 'user',
  customerId: 'customer',
  supplierId: 'supplier',
  partyId: 'party',
  orderId: 'order',
  sampleId: 'sample',
  materialId: 'material',
  workshopId: 'workshop',
  workerId: 'worker',
  date: 'date',
  dueDate: 'date',
  orderDate: 'date',
  shipDate: 'date',
  balanceShipDate: 'date',
  expectedDate: 'date',
  plannedDate: 'date',
  latestShipDate: 'date',
  expiry: 'date',
  qty: 'number',
  cartonCount: 'number',
  paymentTermsDays: 'number',
  unitPrice: 'number',
  price: 'number',
  unitCost: 'number',
  amount: 'number',
  bankCharge: 'number',
  exchangeRate: 'number',
  usagePerPiece: 'number',
  netKg: 'number',
  grossKg: 'number',
  allowExcess: 'switch',
  isFinal: 'switch',
} as const;
/** Beyond this, only the lines that the server named are offered. */
const MAX_EDITABLE_LINE_COUNT = 40;

export type FieldName = keyof typeof FIELD_KINDS;
export type FieldKind = (typeof FIELD_KINDS)[FieldName];
type Body = Record<string, unknown>;

export interface EditableField {
  /** The request path, such as `lines.0.qty`. */
  path: string;
  name: FieldName;
  kind: FieldKind;
  value: unknown;
}

export interface FieldGroup {
  /** The path of a line, or `''` for the fields of the record itself. */
  path: string;
  line?: { number: number; values: Body };
  fields: EditableField[];
}

function isFieldName(name: string): name is FieldName {
  return name in FIELD_KINDS;
}

function listFields(values: Body, pathPrefix: string, errorPaths: string[]): EditableField[] {
  return Object.keys(FIELD_KINDS)
    .filter(isFieldName)
    .map((name) => ({ path: pathPrefix + name, name, kind: FIELD_KINDS[name], value: values[name] }))
    .filter(({ path, value }) => (value !== undefined && value !== null && value !== '') || errorPaths.includes(path));
}

/** Offers each field that has a value, and each field in `errorPaths`, the paths that the server refused. */
export function listFieldGroups(body: Body, errorPaths: string[]): FieldGroup[] {
  const lineGroups = Object.entries(body).flatMap(([name, lines]) => {
    if (!Array.isArray(lines)) return [];
    return lines.flatMap((values: Body | string, index): FieldGroup[] => {
      const path = `${name}.${index}`;
      const isOffered =
        lines.length <= MAX_EDITABLE_LINE_COUNT ||
        errorPaths.some((errorPath) => `${errorPath}.`.startsWith(`${path}.`));
      if (typeof values === 'string' || !isOffered) return [];
      return [{ path, line: { number: index + 1, values }, fields: listFields(values, `${path}.`, errorPaths) }];
    });
  });
  return [{ path: '', fields: listFields(body, '', errorPaths) }, ...lineGroups].filter(
    ({ fields }) => fields.length > 0,
  );
}
