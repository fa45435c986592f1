/** The look of the app's sign-in screen, for the page that shows until the app takes over. */
export const INVITATION_STYLE = `
#invitation {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: safe center;
  gap: 12px;
  box-sizing: border-box;
  max-width: 448px;
  margin: auto;
  padding: 8px 24px 24px;
  overflow: auto;
  overflow-wrap: anywhere;
  background: inherit;
  color: #000;
  font:
    1rem/1.5 -apple-system,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  text-align: center;
}
#root:not(:empty) ~ #invitation:not(:focus-within) {
  display: none;
}
#invitation * {
  box-sizing: border-box;
  margin: 0;
}
#invitation h1 {
  font-size: 1.875rem;
  font-weight: 800;
  line-height: 1.2;
}
#invitation h2 {
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.5rem;
}
#invitation small {
  display: block;
  font-size: 0.875rem;
  line-height: 1.25rem;
}
#invitation :is(p, small) {
  color: #3b4658;
}
#invitation section {
  align-self: stretch;
  margin-top: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #acbed8;
}
/* Laid out like the form that takes its place, so that nothing jumps. */
#invitation footer {
  flex: none;
  align-self: stretch;
  min-height: 336px;
  padding-top: 64px;
}
#invitation :is(form, label) {
  display: flex;
  flex-direction: column;
  gap: 6px;
  text-align: start;
}
#invitation :is(input, button) {
  min-height: 48px;
  padding: 10px 13px;
  border-radius: 12px;
  font: inherit;
}
#invitation input {
  border: 1px solid #55657d;
  background: #acbed8;
  color: inherit;
  font-weight: 400;
}
#invitation input:focus {
  outline: 2px solid #de1a1a;
  outline-offset: -2px;
}
#invitation button {
  margin: 10px 0 16px;
  border: 0;
  background: #de1a1a;
  color: #fff;
}
#invitation button:active {
  opacity: 0.8;
}
#invitation a {
  display: inline-block;
  padding: 10px 12px;
  color: #981212;
  text-decoration: none;
}
#invitation :is(label, button, a, [role="alert"]) {
  font-weight: 700;
}
@media (scripting: none) {
  #invitation footer div {
    display: none;
  }
}
@media (prefers-color-scheme: dark) {
  #invitation {
    color: #fff;
  }
  #invitation :is(p, small) {
    color: #c3cbda;
  }
  #invitation :is(section, input) {
    border-color: #8fa3b8;
    background: #3a4c5d;
  }
  #invitation button {
    background: #ed2a1d;
    color: #000;
  }
  #invitation a {
    color: #f7a49e;
  }
}
`;
