import type { Locator, Page } from '@playwright/test';

import type {} from '@dev/browser/devHandle';
import type { FakeDeviceState } from '@dev/fakes/device';
import { getRecoveryKey, type TestClient } from '@dev/testing/clients';
import { readSignInCode } from '@dev/testing/mailbox';
import type { Navigate } from '@dev/testing/navigate';

/** One device: the app in its own browser context. */
export class AppPage {
  constructor(readonly page: Page) {}

  navigate: Navigate = (name, params) =>
    this.page.evaluate(
      (payload) => window.quadratDev.navigation.dispatch({ type: 'NAVIGATE', payload }),
      { name, params } as object,
    );

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Ignores the screens below the current one, which stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  openTab(name: 'Map' | 'Tables' | 'Scan' | 'Charts' | 'Project'): Promise<void> {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  getDeviceState(): Promise<FakeDeviceState> {
    return this.page.evaluate(() => window.quadratDev.device.getState());
  }

  setDeviceState(changes: Partial<FakeDeviceState>): Promise<void> {
    return this.page.evaluate((state) => window.quadratDev.device.setState(state), changes);
  }

  /** Signs in and unlocks through the services, for tests that are not about signing in. */
  async signInAs(client: TestClient): Promise<void> {
    const { auth, backend, email } = client;
    await auth.requestCode(email);
    const credentials = {
      email,
      code: await readSignInCode(backend, email),
      recoveryKey: getRecoveryKey(client),
    };

    await this.page.evaluate(async (input) => {
      const services = await window.quadratDev.services;
      const user = await services.auth.signInWithCode(input.email, input.code);
      await user.account.addRecoveryKey(input.recoveryKey);
      await user.projects.refreshProjects();
      for (const project of user.projects.listProjects()) await project.sync.syncNow();
    }, credentials);
    await this.getHeading('Projects').waitFor();
  }

  async openProject(projectId: string): Promise<void> {
    await this.navigate('Project', { projectId });
    await this.page.waitForFunction(
      () =>
        !['Projects', 'Project'].includes(
          window.quadratDev.navigation.getCurrentRoute()?.name ?? '',
        ),
    );
  }

  /** Kills the app and starts it again, on the Projects screen. Storage and fake hardware persist. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.getHeading('Projects').waitFor();
  }
}
