"""The names of the template's milestones, by code."""

from seamport.core.actor import Language

STEP_NAMES = {
    "order_confirmed": {Language.EN: "Order confirmed", Language.ZH: "订单确认"},
    "deposit_received": {Language.EN: "Deposit or L/C received", Language.ZH: "收定金或信用证"},
    "lab_dip_approved": {Language.EN: "Lab dip approved", Language.ZH: "色样确认"},
    "materials_ordered": {Language.EN: "Materials ordered", Language.ZH: "面辅料下单"},
    "fabric_received": {Language.EN: "Fabric in-house", Language.ZH: "面料到仓"},
    "pp_sample_approved": {Language.EN: "PP sample approved", Language.ZH: "产前样确认"},
    "cutting_started": {Language.EN: "Cutting starts", Language.ZH: "开裁"},
    "sewing_started": {Language.EN: "Sewing starts", Language.ZH: "车缝上线"},
    "inline_inspection": {Language.EN: "Inline inspection", Language.ZH: "中查"},
    "space_booked": {Language.EN: "Space booked", Language.ZH: "订舱"},
    "packing_completed": {Language.EN: "Packing complete", Language.ZH: "包装完成"},
    "final_inspection": {Language.EN: "Final inspection", Language.ZH: "尾查"},
    "shipped": {Language.EN: "Shipped", Language.ZH: "出货"},
    "balance_received": {Language.EN: "Balance received", Language.ZH: "收尾款"},
}
