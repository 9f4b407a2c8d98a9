from flask_smorest import Blueprint

blueprint = Blueprint("trails", __name__, description="Trails and their network.")
