from letterlock.feature import Feature
from letterlock.security import routes

feature = Feature(
    blueprint=routes.blueprint,
    public_endpoints=(routes.log_in_with_totp, routes.reset_totp, routes.start_recovery, routes.reset_password),
)
