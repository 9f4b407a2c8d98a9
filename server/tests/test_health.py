def test_health_needs_no_token(client):
    assert client.get("/health").json == {"status": "ok"}


def test_readiness_reports_a_reachable_queue(client):
    response = client.get("/ready")

    assert (response.status_code, response.json) == (200, {"isQueueAvailable": True})
