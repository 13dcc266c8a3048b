// Phones move a screen reader's focus between screens by themselves.
export { Fragment as FocusScope } from "react";
