def test_prices_follow_size_period_and_discount(api):
    products = api.get("/billing/products").json["items"]

    assert {product["id"]: product["priceCents"] for product in products} == {
        "1gb-1m": 299,
        "1gb-6m": 1525,
        "1gb-12m": 2512,
        "5gb-1m": 1495,
        "5gb-6m": 7625,
        "5gb-12m": 12558,
        "20gb-1m": 5980,
        "20gb-6m": 30498,
        "20gb-12m": 50232,
    }


def test_catalogue_uses_the_operator_settings(api, override_settings):
    override_settings(currency="EUR", prepaid_code_url="https://shop.example.com")

    catalogue = api.get("/billing/products").json

    assert (catalogue["currency"], catalogue["prepaidCodeUrl"]) == ("EUR", "https://shop.example.com")
