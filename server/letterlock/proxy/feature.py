from letterlock.feature import Feature
from letterlock.proxy import routes

feature = Feature(blueprint=routes.blueprint)
