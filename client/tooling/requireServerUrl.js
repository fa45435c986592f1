/** A released app cannot be pointed at another server, and phones refuse plain HTTP. */
module.exports = function requireServerUrl() {
  if (process.env.EXPO_PUBLIC_API_URL?.startsWith("https://")) return;
  throw new Error("A release build needs EXPO_PUBLIC_API_URL, the server's https:// address.");
};
