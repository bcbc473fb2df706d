from apiflask import APIBlueprint
from sqlalchemy import select

from letterlock.context import get_settings
from letterlock.database import execute_in_autocommit
from letterlock.errors import ServiceUnavailableError
from letterlock.rate_limits import limiter
from letterlock.system.schemas import HealthStatus, ServerConfig

blueprint = APIBlueprint("system", __name__)


@blueprint.get("/config")
@blueprint.output(ServerConfig)
def get_config() -> ServerConfig:
    return ServerConfig.model_validate(get_settings())


@blueprint.get("/health/live")
@blueprint.output(HealthStatus)
def check_liveness() -> HealthStatus:
    """Succeeds while the process serves requests."""
    return HealthStatus(status="ok")


@blueprint.get("/health/ready")
@blueprint.output(HealthStatus)
def check_readiness() -> HealthStatus:
    """Succeeds while PostgreSQL and Redis answer; otherwise 503."""
    execute_in_autocommit(select(1))
    if not limiter.storage.check():
        raise ServiceUnavailableError("Redis is unreachable.")
    return HealthStatus(status="ok")
