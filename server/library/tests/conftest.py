import pytest


@pytest.fixture
def record_signal(request):
    """Returns a function that collects the keyword arguments of each later send of a signal."""

    def connect_recorder(signal):
        calls = []

        def record_call(**kwargs):
            calls.append(kwargs)

        signal.connect(record_call, weak=False)
        request.addfinalizer(lambda: signal.disconnect(record_call))
        return calls

    return connect_recorder
