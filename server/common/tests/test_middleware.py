def test_an_api_response_forbids_caching(user_client):
    assert user_client.get("/account")["Cache-Control"] == "no-store"
