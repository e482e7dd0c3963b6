# The units that the app offers and translates, by the abbreviation that is stored. Any other unit stays as typed.
CHINESE_UNITS = {"m": "米", "yd": "码", "kg": "公斤", "pcs": "个", "set": "套", "roll": "卷", "cone": "筒"}
