def list_activity(user, order, **params):
    return user.list_items(f"/orders/{order['id']}/activity", **params)
