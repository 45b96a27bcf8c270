import json

from quadrat.app import build_api

print(json.dumps(build_api().openapi(), indent=2))
