"""The demo company's parties, materials, workforce and styles."""

from dataclasses import dataclass

# name, country, currency, payment terms in days, contact, address
CUSTOMERS = (
    ("Nordvik Apparel", "Sweden", "USD", 30, "Elin Berg", "Hamngatan 14\n411 14 Gothenburg, Sweden"),
    ("Maison Arlet", "France", "EUR", 45, "Camille Roux", "27 Rue des Tisserands\n69001 Lyon, France"),
    ("Kestrel Outdoor", "United States", "USD", 30, "Dana Whitlock", "410 Alder Street\nPortland, OR 97204, USA"),
    ("Müller & Söhne", "Germany", "EUR", 60, "Jonas Müller", "Webergasse 9\n20457 Hamburg, Germany"),
    ("Harbour Kids", "Australia", "USD", 30, "Priya Nair", "62 Wharf Road\nSydney NSW 2000, Australia"),
)
EXCHANGE_RATES = {"USD": "7.10", "EUR": "7.75"}

KNIT_MILL, WOVEN_MILL, TRIM_SUPPLIER, PACKAGING_SUPPLIER = (
    "柯桥针织面料厂",
    "盛泽梭织面料",
    "桥头纽扣拉链",
    "义乌包装材料",
)
FORWARDER = "甬通国际货代"
# name, contact, address
SUPPLIERS = (
    (KNIT_MILL, "沈经理", "浙江省绍兴市柯桥区轻纺路 120 号"),
    (WOVEN_MILL, "吴经理", "江苏省苏州市吴江区盛泽镇市场路 36 号"),
    (TRIM_SUPPLIER, "叶老板", "浙江省温州市永嘉县桥头镇工业区"),
    (PACKAGING_SUPPLIER, "楼小姐", "浙江省义乌市北苑工业园 8 号"),
    (FORWARDER, "郑先生", "浙江省宁波市北仑区港城路 19 号"),
)

# name, Chinese name, swatch
EXTRA_COLOURS = (("Brick", "砖红", "#B5533C"), ("Sage", "灰绿", "#5E7D5E"), ("Sky", "天蓝", "#8FB8DE"))

# code, name, kind, unit, safety stock, supplier, purchase price
MATERIALS = (
    ("F-1001", "全棉珠地 藏青", "fabric", "m", "0", KNIT_MILL, "18.50"),
    ("F-1002", "全棉珠地 白色", "fabric", "m", "0", KNIT_MILL, "17.20"),
    ("F-1042", "全棉汗布 砖红", "fabric", "m", "0", KNIT_MILL, "12.80"),
    ("F-1043", "全棉汗布 黑色", "fabric", "m", "0", KNIT_MILL, "12.40"),
    ("F-1050", "罗纹 1×1", "fabric", "m", "100", KNIT_MILL, "15.00"),
    ("F-1101", "抓绒卫衣布 灰色", "fabric", "m", "0", KNIT_MILL, "24.00"),
    ("F-1102", "抓绒卫衣布 粉色", "fabric", "m", "0", KNIT_MILL, "24.60"),
    ("F-2001", "防泼水尼龙 灰绿", "fabric", "m", "0", WOVEN_MILL, "21.50"),
    ("F-2002", "防泼水尼龙 黑色", "fabric", "m", "0", WOVEN_MILL, "21.00"),
    ("F-2101", "牛津纺 天蓝", "fabric", "m", "0", WOVEN_MILL, "16.40"),
    ("F-2102", "牛津纺 白色", "fabric", "m", "0", WOVEN_MILL, "15.60"),
    ("F-2201", "弹力斜纹布 卡其", "fabric", "m", "0", WOVEN_MILL, "19.80"),
    ("F-2301", "亚麻混纺 米色", "fabric", "m", "0", WOVEN_MILL, "27.00"),
    ("T-2101", "树脂纽扣 18L", "trim", "pcs", "5000", TRIM_SUPPLIER, "0.06"),
    ("T-2150", "5 号尼龙拉链", "trim", "pcs", "500", TRIM_SUPPLIER, "1.35"),
    ("T-2180", "织唛主标", "trim", "pcs", "3000", TRIM_SUPPLIER, "0.12"),
    ("T-2207", "胶袋 30 × 40", "trim", "pcs", "2000", PACKAGING_SUPPLIER, "0.15"),
    ("T-2210", "吊牌", "trim", "pcs", "2000", PACKAGING_SUPPLIER, "0.18"),
)

CUTTING_ROOM, SEWING_LINE, FINISHING_ROOM, OUTSIDE_FACTORY = "裁剪车间", "缝制一组", "后整车间", "象山恒达制衣厂"
OUTSOURCED_STYLE_NO = "K2710"
# name, workshop, piece rate
WORKERS = (
    ("刘志刚", CUTTING_ROOM, "0.60"),
    ("黄小梅", CUTTING_ROOM, "0.60"),
    ("张秀英", SEWING_LINE, "5.20"),
    ("杨桂兰", SEWING_LINE, "5.00"),
    ("何春燕", SEWING_LINE, "5.00"),
    ("马国华", SEWING_LINE, "4.80"),
    ("徐晓红", FINISHING_ROOM, "0.90"),
    ("朱文斌", FINISHING_ROOM, "0.90"),
)


@dataclass(frozen=True)
class BomItem:
    material_code: str
    usage_per_piece: str
    wastage_pct: str
    colours: tuple[str, ...] = ()


@dataclass(frozen=True)
class Style:
    style_no: str
    name: str
    garment: str
    customer: str
    status: str
    composition: str
    hs_code: str
    colours: tuple[str, ...]
    sizes: tuple[str, ...]
    unit_price: str
    bom: tuple[BomItem, ...]


ADULT_SIZES = ("S", "M", "L", "XL")
PACKING_ITEMS = (BomItem("T-2180", "1", "2"), BomItem("T-2207", "1", "2"))

# fmt: off
STYLES = {style.style_no: style for style in (
    Style("P2701", "Piqué polo", "polo", "Nordvik Apparel", "approved", "100% cotton", "6105.10",
          ("Navy", "White"), ADULT_SIZES, "8.50",
          (BomItem("F-1001", "1.2", "5", ("Navy",)), BomItem("F-1002", "1.2", "5", ("White",)),
           BomItem("T-2101", "3", "2"), *PACKING_ITEMS)),
    Style("T2744", "Jersey T-shirt", "t_shirt", "Maison Arlet", "approved", "100% cotton", "6109.10",
          ("Brick", "Black"), ("XS", *ADULT_SIZES), "3.80",
          (BomItem("F-1042", "0.85", "5", ("Brick",)), BomItem("F-1043", "0.85", "5", ("Black",)),
           BomItem("F-1050", "0.05", "3"), *PACKING_ITEMS)),
    Style("K2710", "Trail jacket", "jacket", "Kestrel Outdoor", "approved", "100% nylon", "6201.40",
          ("Sage", "Black"), (*ADULT_SIZES, "XXL"), "12.40",
          (BomItem("F-2001", "1.8", "6", ("Sage",)), BomItem("F-2002", "1.8", "6", ("Black",)),
           BomItem("T-2150", "3", "1"), *PACKING_ITEMS)),
    Style("S2718", "Oxford shirt", "shirt", "Müller & Söhne", "approved", "100% cotton", "6205.20",
          ("Sky", "White"), ADULT_SIZES, "7.90",
          (BomItem("F-2101", "1.5", "5", ("Sky",)), BomItem("F-2102", "1.5", "5", ("White",)),
           BomItem("T-2101", "11", "2"), *PACKING_ITEMS)),
    Style("H2725", "Kids' hoodie", "hoodie", "Harbour Kids", "approved", "80% cotton, 20% polyester", "6110.20",
          ("Pink", "Grey"), ("3-4", "5-6", "7-8", "9-10"), "6.20",
          (BomItem("F-1102", "0.8", "5", ("Pink",)), BomItem("F-1101", "0.8", "5", ("Grey",)),
           BomItem("T-2210", "1", "2"), *PACKING_ITEMS)),
    Style("C2731", "Stretch chinos", "trousers", "Müller & Söhne", "sent", "98% cotton, 2% elastane", "6203.42",
          ("Khaki",), ("30", "32", "34", "36", "38"), "9.60",
          (BomItem("F-2201", "1.35", "5"), BomItem("T-2150", "1", "1"), *PACKING_ITEMS)),
    Style("D2752", "Linen dress", "dress", "Maison Arlet", "draft", "55% linen, 45% viscose", "6204.49",
          ("Beige",), ("XS", "S", "M", "L"), "11.80",
          (BomItem("F-2301", "2.1", "6"), *PACKING_ITEMS)),
)}
# fmt: on
