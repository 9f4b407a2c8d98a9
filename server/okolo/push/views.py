from flask_smorest import Blueprint

blueprint = Blueprint("push", __name__, description="Push notices.")
