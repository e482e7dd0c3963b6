from dev.mailers import FakeMailer
from dev.push_gateways import FakePushGateway
from seamport.app import create_app


def create_test_app(settings, push_gateway=None, *, run_deadline_timer=False):
    return create_app(settings, push_gateway or FakePushGateway(), FakeMailer(), run_deadline_timer=run_deadline_timer)
