"""The window of `reachdeck view`. It sends no input."""

import time
import tkinter

from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.phone_view.picture import Pixels, encode_fitted_ppm, fit_size

BACKGROUND_COLOR = "#000000"
STATUS_BAR_COLOR = "#1C1C1E"
MUTED_COLOR = "#AEAEB2"
WARNING_COLOR = "#FF9F0A"
INITIAL_SIZE = (390, 640)
DISPLAY_FRACTION = 0.8
REFUSAL_DURATION_SECONDS = 3


class ShareWindow:
    def __init__(self, title: str) -> None:
        try:
            self._root = tkinter.Tk(className="Reachdeck")
        except tkinter.TclError as error:
            raise ClientError("`reachdeck view` needs a display for its window.") from error
        self.is_closed = False
        self._pixels: Pixels | None = None
        self._refusal_deadline = 0.0
        self._image = tkinter.PhotoImage(master=self._root)
        self._status = tkinter.Label(self._root, background=STATUS_BAR_COLOR, pady=8)
        self._status.pack(side="bottom", fill="x")
        self._canvas = tkinter.Canvas(self._root, background=BACKGROUND_COLOR, highlightthickness=0)
        self._canvas.configure(width=INITIAL_SIZE[0], height=INITIAL_SIZE[1])
        self._canvas.pack(fill="both", expand=True)
        self._image_item = self._canvas.create_image(0, 0, image=self._image)
        self._canvas.bind("<Configure>", lambda _: self._draw())
        self._canvas.bind("<Button>", lambda _: self._refuse_input())
        self._root.bind("<Escape>", lambda _: self._request_close())
        self._root.protocol("WM_DELETE_WINDOW", self._request_close)
        self._root.title(title)

    def show_picture(self, pixels: Pixels) -> None:
        if self._pixels is None or self._pixels.shape != pixels.shape:
            # The window follows a rotation, until the user has sized it.
            width, height = fit_size(
                pixels,
                int(self._root.winfo_screenwidth() * DISPLAY_FRACTION),
                int(self._root.winfo_screenheight() * DISPLAY_FRACTION),
            )
            self._canvas.configure(width=width, height=height)
        self._pixels = pixels
        self._draw()

    def process_events(self, is_connected: bool) -> None:
        if not is_connected:
            text, color = "Reconnecting…", WARNING_COLOR
        elif time.monotonic() < self._refusal_deadline:
            text, color = "Phone screens are view-only", WARNING_COLOR
        else:
            text, color = "Connecting…" if self._pixels is None else "View-only", MUTED_COLOR
        if self._status["text"] != text:
            self._status.configure(text=text, foreground=color)
        self._root.update()

    def close(self) -> None:
        self._root.destroy()

    def _draw(self) -> None:
        if self._pixels is None:
            return
        width, height = self._canvas.winfo_width(), self._canvas.winfo_height()
        image = tkinter.PhotoImage(
            master=self._root, data=encode_fitted_ppm(self._pixels, width, height), format="PPM"
        )
        self._canvas.itemconfigure(self._image_item, image=image)
        self._canvas.coords(self._image_item, width // 2, height // 2)
        # Tk deletes an image together with its Python object.
        self._image = image

    def _refuse_input(self) -> None:
        self._refusal_deadline = time.monotonic() + REFUSAL_DURATION_SECONDS

    def _request_close(self) -> None:
        self.is_closed = True
