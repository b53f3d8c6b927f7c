from reachdeck_desktop.cli.main import app

app(prog_name="reachdeck")
