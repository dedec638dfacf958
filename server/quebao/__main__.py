from quebao.cli import app

app(prog_name="python -m quebao")
