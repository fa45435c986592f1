import { receivedFile, refusalBody } from "./receivedFile";

const reply = (headers: object, data?: unknown): any => ({ headers, data });

test.each([
  ['attachment; filename="Orders \\"1\\".zip"', 'Orders "1".zip'],
  ["attachment; filename=a.pdf", "a.pdf"],
  [`attachment; filename="?.pdf"; filename*=UTF-8''%E7%8E%8B.pdf`, "王.pdf"],
])("%s is saved as %s", (disposition, name) => {
  expect(receivedFile(reply({ "content-disposition": disposition })).name).toBe(name);
});

test("a refusal that arrives as bytes is read", () => {
  const { buffer } = Uint8Array.from('{"code":"x"}', (letter) => letter.charCodeAt(0));
  expect(refusalBody(reply({ "content-type": "application/json" }, buffer))).toEqual({ code: "x" });
});
