export const LESSON_INPUT = { title: 'حجم المضخة', bodyMarkdown: 'ابدأ من عمق البئر.', status: 'published' };

export function createCourse(admin, overrides = {}) {
  return admin.post('/admin/courses', {
    topic: 'basics',
    title: 'مضخات السقي',
    status: 'published',
    ...overrides,
  });
}

export function createLesson(admin, course, overrides = {}) {
  return admin.post(`/admin/courses/${course.id}/lessons`, { ...LESSON_INPUT, ...overrides });
}
