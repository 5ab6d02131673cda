def test_api_response_is_not_cacheable(api_client):
    assert api_client.get("/me")["Cache-Control"] == "no-store"
