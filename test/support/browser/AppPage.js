import { HOST, ports } from "../../../dev/emulators/environment.js";
import { PASSWORD } from "../users.js";

export const APP_URL = `http://${HOST}:${ports().app}`;

/** Excludes the screens that stay mounted behind the focused one. */
const FOREGROUND_SELECTOR = ":visible:not([aria-hidden=true] *)";

/** A page object that locates elements by role, label and text, as a user does. */
export class AppPage {
  constructor(page) {
    this.page = page;
    this.pendingCallableRequests = new Set();
    page.on("request", (request) => {
      if (Number(new URL(request.url()).port) === ports().functions)
        this.pendingCallableRequests.add(request);
    });
    page.on("requestfinished", (request) =>
      this.pendingCallableRequests.delete(request),
    );
    page.on("domcontentloaded", () => this.pendingCallableRequests.clear());
    page.on("requestfailed", (request) =>
      this.pendingCallableRequests.delete(request),
    );
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getButton(name) {
    return this.getByRole("button", name);
  }

  getField(label) {
    return this.getByRole("textbox", label);
  }

  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(FOREGROUND_SELECTOR))
      .last();
  }

  getByTestId(testId) {
    return this.page
      .getByTestId(testId)
      .and(this.page.locator(FOREGROUND_SELECTOR));
  }

  openPath(path) {
    return this.page.goto(APP_URL + path);
  }

  openTab(name) {
    return this.getByRole("tab", new RegExp(`^${name}`)).click();
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  fillField(label, text) {
    return this.getField(label).fill(text);
  }

  waitForText(text) {
    return this.getText(text).waitFor();
  }

  waitForTextRemoved(text) {
    return this.getText(text).waitFor({ state: "detached" });
  }

  /** Waits for a `DetailTable` row with `label` and `value`. */
  waitForTableRow(label, value) {
    return this.page
      .getByRole("listitem")
      .filter({ has: this.page.getByText(label, { exact: true }) })
      .getByText(value, { exact: true })
      .last()
      .waitFor();
  }

  /** Submits the visible sign-in form. */
  async submitSignIn({ email, password = PASSWORD }) {
    await this.fillField("Email", email);
    await this.fillField("Password", password);
    await this.pressButton("Sign in");
  }

  /** Returns all of the app's persisted storage as one string. */
  readStorage() {
    return this.page.evaluate(() => Object.entries(localStorage).join("\n"));
  }
}
