"""Stand-in for the push gateway."""

from uuid import UUID

from seamport.core.push import Push, PushTarget


class FakePushGateway:
    """Records registrations and pushes in memory."""

    def __init__(self) -> None:
        self.user_ids_by_token: dict[str, UUID] = {}
        self.pushes: list[Push] = []

    async def register(self, user_id: UUID, token: str) -> None:
        self.user_ids_by_token[token] = user_id

    async def send(self, user_id: UUID, title: str, body: str, target: PushTarget) -> None:
        self.pushes.append(Push(user_id, title, body, target))
