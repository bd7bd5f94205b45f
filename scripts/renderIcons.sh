#!/bin/sh
# Renders the PNG files in assets/images from mark.svg. Needs rsvg-convert (librsvg).
set -eu
cd "$(dirname "$0")/../assets/images"

# Usage: render_mark OUTPUT_FILE CANVAS_PX MARK_PX [RSVG_OPTION...]
render_mark() {
  output_file=$1 canvas_px=$2 mark_px=$3
  shift 3
  margin_px=$(((canvas_px - mark_px) / 2))
  rsvg-convert mark.svg --output "$output_file" --width "$mark_px" --height "$mark_px" \
    --page-width "$canvas_px" --page-height "$canvas_px" --left "$margin_px" --top "$margin_px" "$@"
}

render_mark icon.png 1024 720 --background-color '#0c0d10'
# Launchers show only the central two thirds of an adaptive icon.
render_mark adaptiveIcon.png 1024 480
render_mark splash.png 512 512
# The status bar uses only the alpha channel.
render_mark notificationIcon.png 96 84
