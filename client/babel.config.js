module.exports = (api) => ({
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  plugins: [
    "./tooling/inlineIcons.js",
    api.env("test") ? "./tooling/importAsRequire.js" : "react-native-paper/babel",
  ],
});
