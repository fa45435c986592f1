import { FACES } from "../faces";
import { Figure } from "../figure";
import { bar, rectangle, stack } from "../shapes";
import { boxed } from "./block";
import type { Style } from "./style";
import { caption, EM, letter, paragraph, WIDTH } from "./type";

const PIXEL = WIDTH / 110;
const HEART = [" ## ## ", "# #####", "#######", " ##### ", "  ###  ", "   #   "];

const heart = () =>
  Figure.of(
    ...HEART.flatMap((row, y) =>
      [...row].flatMap((cell, x) =>
        cell === "#" ? rectangle(x * 100, y * 100, (x + 1) * 100, (y + 1) * 100) : [],
      ),
    ),
  )
    .merged()
    .fitted(PIXEL * 9);

/** A progress bar that has filled up. */
function fullBar(): Figure {
  const frame = Figure.of(bar(WIDTH, PIXEL * 6), bar(WIDTH - PIXEL * 2, PIXEL * 8));
  const cells = Array.from({ length: 15 }, (_, index) =>
    bar(PIXEL * 6, PIXEL * 4).moved((index - 7) * PIXEL * 7.14, 0),
  );
  return Figure.of(frame.minus(bar(WIDTH - PIXEL * 2, PIXEL * 6)), ...cells);
}

/** An old game's last screen: the year as the score, and all lives left. */
export const arcade: Style = {
  pen: {
    face: FACES.pixel,
    capitals: true,
    accent: (letters) => boxed(letters.scaled(1.35).moved(0, EM * 0.2)),
  },
  compose({ title, secondLine, year }, pen) {
    const score = letter(year, pen).fitted(WIDTH, PIXEL * 7);
    const lives = [0, 1, 2].map((index) =>
      heart().moved(WIDTH / 2 - PIXEL * (4.5 + index * 11), 0),
    );
    const status = Figure.of(score.moved(-WIDTH / 2 - score.bounds.left, 0), ...lives);
    const words = paragraph(title, pen, 11, 0.35).fitted(WIDTH, WIDTH * 0.5);
    return stack(
      PIXEL * 5,
      status,
      words,
      fullBar(),
      caption(secondLine, { face: FACES.pixel, capitals: true }, 0.04),
    );
  },
};
