def create_invite(company, role="sales"):
    return company.admin.post("/invites", {"role": role})
