/** Lists the fields and lines of a queued request body that the user can correct. The rest is resent unchanged. */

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
  colour: 'colour',
  size: 'size',
  date: 'date',
  dueDate: 'date',
  orderDate: 'date',
  shipDate: 'date',
  balanceShipDate: 'date',
  expectedDate: 'date',
  plannedDate: 'date',
  filingDate: 'date',
  receivedDate: 'date',
  latestShipDate: 'date',
  expiry: 'date',
  qty: 'number',
  countedQty: 'number',
  cartonCount: 'number',
  paymentTermsDays: 'number',
  safetyStock: 'number',
  unitPrice: 'number',
  price: 'number',
  purchasePrice: 'number',
  unitCost: 'number',
  pieceRate: 'number',
  amount: 'number',
  bankCharge: 'number',
  exchangeRate: 'number',
  usagePerPiece: 'number',
  wastagePct: 'number',
  netKg: 'number',
  grossKg: 'number',
  allowExcess: 'switch',
  isFinal: 'switch',
  text: 'longText',
  notes: 'longText',
  note: 'longText',
  reason: 'longText',
} as const;

type Body = Record<string, unknown>;

/** The first line of each list that may be empty. Any other new line starts from the last line of its list. */
const FIRST_LINES: Partial<Record<string, Body>> = {
  bom: { materialId: '', usagePerPiece: '', wastagePct: '0' },
  materialAllowances: { materialId: '', qty: '' },
  productAllowances: { styleNo: '', qty: 0 },
};
const LIST_NAMES = ['lines', 'contents', 'bom', 'materialAllowances', 'productAllowances', 'allocations'] as const;
/** The fields that tell the lines of a list apart. */
const LINE_KEY_FIELDS = ['materialId', 'styleNo', 'size'];

export type FieldName = keyof typeof FIELD_KINDS;
export type FieldKind = (typeof FIELD_KINDS)[FieldName];
export type ListName = (typeof LIST_NAMES)[number];

export interface EditableField {
  /** The request path, such as `lines.0.qty`. */
  path: string;
  name: FieldName;
  kind: FieldKind;
  value: unknown;
}

/** A request body, or one line of it. */
export interface FieldGroup {
  /** The request path of a line, or `''` for the body. */
  path: string;
  values: Body;
  fields: EditableField[];
  lists: LineList[];
}

export interface LineList {
  path: string;
  name: ListName;
  lines: FieldGroup[];
}

const joinPath = (parentPath: string, name: string | number) => (parentPath ? `${parentPath}.${name}` : `${name}`);

function isFieldName(name: string): name is FieldName {
  return name in FIELD_KINDS;
}

/** Offers each field that has a value or is in `errorPaths`, the paths that the server refused. */
export function buildFieldGroup(values: Body, errorPaths: string[], path = ''): FieldGroup {
  // A line has no optional text, so a blank field of a line is one that the user has yet to fill.
  const hasValue = (value: unknown) => value !== undefined && value !== null && (value !== '' || path !== '');
  const fields = Object.keys(FIELD_KINDS)
    .filter(isFieldName)
    .map((name) => ({ path: joinPath(path, name), name, kind: FIELD_KINDS[name], value: values[name] }))
    .filter((field) => hasValue(field.value) || errorPaths.includes(field.path));
  const lists = LIST_NAMES.flatMap((name) => {
    const lines = values[name];
    if (!Array.isArray(lines)) return [];
    const listPath = joinPath(path, name);
    const groups = lines.map((line: Body, index) => buildFieldGroup(line, errorPaths, joinPath(listPath, index)));
    return { path: listPath, name, lines: groups };
  });
  return { path, values, fields, lists };
}

/** The fields of `group` and of all its lines. */
export function listFields(group: FieldGroup): EditableField[] {
  return [...group.fields, ...group.lists.flatMap(({ lines }) => lines.flatMap(listFields))];
}

/** A payment's allocations name ledger entries, which no picker offers. They can be added after it has synced. */
export function canAddLine({ name }: LineList): boolean {
  return name !== 'allocations';
}

/** A list of `lines` or of a carton's `contents` needs at least one line. */
export function canRemoveLine({ name, lines }: LineList): boolean {
  return lines.length > 1 || (name !== 'lines' && name !== 'contents');
}

function buildNewLine({ name, lines }: LineList): Body {
  const lastLine = lines.at(-1)?.values ?? {};
  const blankKeys = LINE_KEY_FIELDS.filter((field) => field in lastLine).map((field) => [field, '']);
  return FIRST_LINES[name] ?? { ...lastLine, ...Object.fromEntries(blankKeys) };
}

/** Returns `list` with a new last line. `lineKey` must be unique; it keeps the paths of the other lines unchanged. */
export function addLine(list: LineList, lineKey: string): LineList {
  return { ...list, lines: [...list.lines, buildFieldGroup(buildNewLine(list), [], joinPath(list.path, lineKey))] };
}

/** Returns `group` with `newList` in place of the list of the same path, at any depth. */
export function replaceList(group: FieldGroup, newList: LineList): FieldGroup {
  const lists = group.lists.map((list) =>
    list.path === newList.path ? newList : { ...list, lines: list.lines.map((line) => replaceList(line, newList)) },
  );
  return { ...group, lists };
}

/** Builds the request body of `group`, with each field's value from `getValue`. */
export function buildBody(group: FieldGroup, getValue: (field: EditableField) => unknown): Body {
  return {
    ...group.values,
    ...Object.fromEntries(group.fields.map((field) => [field.name, getValue(field)])),
    ...Object.fromEntries(group.lists.map(({ name, lines }) => [name, lines.map((line) => buildBody(line, getValue))])),
  };
}
