"""Lists, starts and follows the account's agent jobs."""

from typing import Annotated

import typer

from reachdeck_desktop.cli.output import print_line
from reachdeck_desktop.cli.runner import report_errors, run_command

commands = typer.Typer()
jobs = typer.Typer()
commands.add_typer(jobs, name="jobs")

JobArgument = Annotated[str, typer.Argument(help="A job's id, or the start of it.")]


@jobs.callback(invoke_without_command=True)
def list_jobs(
    context: typer.Context,
    limit: Annotated[int, typer.Option(min=1, max=1000, help="How many jobs to list.")] = 20,
) -> None:
    """List, start and follow agent jobs."""
    if context.invoked_subcommand is None:
        from reachdeck_desktop.agent.job_commands import print_jobs

        run_command(print_jobs(limit))


@jobs.command("start")
def start_job(
    device: Annotated[str, typer.Argument(help="A computer's name or id.")],
    instruction: Annotated[str, typer.Argument(help="What the agent should do.")],
    directory: Annotated[
        str | None, typer.Option(help="The working folder on that computer. Home by default.")
    ] = None,
    detach: Annotated[bool, typer.Option("--detach", help="Print the job's id and exit.")] = False,
) -> None:
    """Start a job and follow it. The exit code is 0 only if it succeeds."""
    from reachdeck_desktop.agent import job_commands

    job_id = run_command(job_commands.create_job(device, instruction, directory))
    if detach:
        typer.echo(job_id)
    else:
        follow_job(str(job_id))


@jobs.command("follow")
def follow_job(job: JobArgument) -> None:
    """Print a job's steps as they happen. Type to approve, answer or follow up."""
    from reachdeck_desktop.agent import job_commands

    if run_command(job_commands.follow_job(job)).state != "succeeded":
        raise typer.Exit(1)


@jobs.command("cancel")
def cancel_job(job: JobArgument) -> None:
    """Cancel a job, and end every process that it started."""
    from reachdeck_desktop.agent import job_commands

    run_command(job_commands.cancel_job(job))


@jobs.command("setup")
def set_up_model(
    url: Annotated[str, typer.Option(help="Such as http://localhost:11434/v1 for Ollama.")],
    model: Annotated[str, typer.Option(help="The name of a model that can call tools.")],
    ask_key: Annotated[bool, typer.Option("--ask-key", help="Ask for the server's key.")] = False,
) -> None:
    """Choose the chat-completions server that this computer's agent uses."""
    from reachdeck_desktop.agent.endpoint import check_endpoint, save_endpoint

    api_key = typer.prompt("Key", hide_input=True) if ask_key else None
    with report_errors():
        settings = save_endpoint(url, model, api_key)
    problem = run_command(check_endpoint(settings))
    print_line(f"Saved. {problem or 'The endpoint serves this model.'}")
