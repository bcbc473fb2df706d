from letterlock.feature import Feature
from letterlock.system import commands, routes

feature = Feature(
    blueprint=routes.blueprint,
    public_endpoints=(routes.get_config, routes.check_liveness, routes.check_readiness),
    commands=(commands.run_migrations,),
)
