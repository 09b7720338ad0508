import { Injectable } from '@nestjs/common';

type CourseListener = (courseId: string) => Promise<void>;

/** Lets the modules that depend on courses follow their changes, without a dependency in return. */
@Injectable()
export class CourseChanges {
  private readonly listeners: CourseListener[] = [];

  /** `listener` runs inside the transaction that changed a published or played course. */
  subscribe(listener: CourseListener): void {
    this.listeners.push(listener);
  }

  async publishChange(courseId: string): Promise<void> {
    for (const listener of this.listeners) await listener(courseId);
  }
}
