export default { user: ["POST /requests/settle"] };
