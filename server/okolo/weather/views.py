from flask_smorest import Blueprint

blueprint = Blueprint("weather", __name__, description="The weather forecast.")
