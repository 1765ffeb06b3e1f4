import type { FullResult, Reporter, TestCase, TestResult } from '@playwright/test/reporter';

import type { Finding } from './audit';

/**
 * Prints each distinct finding once, and fails the run if there is one. A finding does not fail its
 * test, because Playwright would then restart the worker and arrange its data again.
 */
export default class FindingsReporter implements Reporter {
  private readonly pictureNamesByFinding = new Map<string, Set<string>>();

  onTestEnd(_test: TestCase, { attachments }: TestResult): void {
    for (const { body } of attachments.filter(({ name }) => name === 'findings')) {
      for (const [pictureName, findings] of Object.entries<Finding[]>(JSON.parse(String(body)))) {
        findings.forEach((finding) => this.addFinding(finding, pictureName));
      }
    }
  }

  async onEnd({ status }: FullResult): Promise<Pick<FullResult, 'status'>> {
    for (const [finding, [firstName, ...otherNames]] of [...this.pictureNamesByFinding].sort()) {
      console.log(`${finding}\n    in ${firstName} and ${otherNames.length} more`);
    }
    return { status: this.pictureNamesByFinding.size > 0 ? 'failed' : status };
  }

  private addFinding(finding: Finding, pictureName: string): void {
    const pictureNames = this.pictureNamesByFinding.get(finding) ?? new Set();
    this.pictureNamesByFinding.set(finding, pictureNames.add(pictureName));
  }
}
