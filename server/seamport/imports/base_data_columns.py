"""The columns of each base data import. A `key` is the attribute of the create schema that the column fills."""

from seamport.base_data.models import MaterialKind
from seamport.core.units import CHINESE_UNITS
from seamport.imports.headers import Column
from seamport.imports.schemas import ImportKind

MATERIAL_COLUMNS = (
    Column(
        "code", ("Code", "编码", "Material code", "Item code", "Item no", "SKU", "物料编码", "物料编号", "编号"), True
    ),
    Column("name", ("Name", "名称", "Material name", "Material", "Item name", "物料名称", "品名"), True),
    Column("kind", ("Kind", "类别", "Type", "Category", "类型", "分类", "物料类别", "物料类型"), True),
    Column("unit", ("Unit", "单位", "UOM", "计量单位"), True),
    Column("safety_stock", ("Safety stock", "安全库存", "Minimum stock", "Min stock")),
    Column("supplier_id", ("Supplier", "供应商", "Default supplier", "Vendor", "默认供应商")),
    Column("purchase_price", ("Purchase price", "采购价", "Price", "Unit price", "采购单价", "单价")),
    Column(
        "opening_qty",
        (
            "Opening stock",
            "期初库存",
            "Opening qty",
            "On hand",
            "Stock",
            "Quantity",
            "Qty",
            "期初数量",
            "库存",
            "库存数量",
            "数量",
        ),
    ),
    Column(
        "unit_cost",
        (
            "Unit cost",
            "单位成本",
            "Cost",
            "Opening cost",
            "Average cost",
            "Avg cost",
            "成本",
            "期初成本",
            "期初单价",
            "平均成本",
        ),
    ),
)

PARTY_COLUMNS = (
    Column("country", ("Country", "国家", "Region", "国家或地区", "地区")),
    Column("payment_terms_days", ("Payment terms (days)", "账期（天）", "Payment terms days", "Terms", "付款天数")),
    Column("contact_name", ("Contact", "联系人", "Contact person", "Contact name")),
    Column("email", ("E-mail", "邮箱", "E-mail address", "电子邮箱", "电子邮件")),
    Column("phone", ("Phone", "电话", "Tel", "Telephone", "Mobile", "联系电话", "手机")),
    Column("address", ("Address", "地址")),
)
CURRENCY_HEADERS = ("Currency", "币种", "货币")

COLUMNS = {
    ImportKind.MATERIALS: MATERIAL_COLUMNS,
    ImportKind.CUSTOMERS: (
        Column("name", ("Name", "名称", "Customer", "Customer name", "Company", "客户", "客户名称", "公司名称"), True),
        Column("currency", CURRENCY_HEADERS, True),
        *PARTY_COLUMNS,
    ),
    ImportKind.SUPPLIERS: (
        Column(
            "name", ("Name", "名称", "Supplier", "Supplier name", "Company", "供应商", "供应商名称", "公司名称"), True
        ),
        Column("currency", CURRENCY_HEADERS),
        *PARTY_COLUMNS,
    ),
    ImportKind.WORKERS: (
        Column("name", ("Name", "姓名", "Worker", "Worker name", "工人", "员工姓名", "名称"), True),
        Column("workshop_id", ("Workshop", "车间", "Line", "班组"), True),
        Column("piece_rate", ("Piece rate", "工价", "Rate", "计件单价", "单价"), True),
    ),
}

MATERIAL_KINDS = {
    **dict.fromkeys(("fabric", "fabrics", "面料", "里料", "布料"), MaterialKind.FABRIC),
    **dict.fromkeys(("trim", "trims", "accessory", "accessories", "辅料"), MaterialKind.TRIM),
}
UNITS = {name: unit for unit, name in CHINESE_UNITS.items()} | {"千克": "kg"}
# How a Chinese preview shows the stored values of these columns. Reversed, so that the first spelling wins.
CHINESE_VALUES: dict[str, dict[str, str]] = {
    "kind": {kind: name for name, kind in reversed(MATERIAL_KINDS.items()) if not name.isascii()},
    "unit": CHINESE_UNITS,
}
CURRENCIES = {
    "RMB": "CNY",
    "人民币": "CNY",
    "美元": "USD",
    "美金": "USD",
    "欧元": "EUR",
    "英镑": "GBP",
    "日元": "JPY",
    "港币": "HKD",
}
