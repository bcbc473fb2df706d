def test_update_keeps_the_settings_that_it_omits(api, account):
    api.patch("/privacy", json={"whoCanMessage": "contacts"})

    api.patch("/privacy", json={"biometricLock": True})

    expected_settings = {"whoCanMessage": "contacts", "whoCanAddToGroups": "everyone", "biometricLock": True}
    assert api.fetch_entities("privacySettings") == {str(account.id): expected_settings}


def test_unknown_audience_is_refused(api):
    response = api.patch("/privacy", json={"whoCanMessage": "friends"})

    assert response.json["code"] == "validation_failed"
