import { z } from "zod";

import { allowBlank, dateField, idParams, weekdayField } from "../input/fields";
import { affectedListSchema, confirmField } from "./confirmation";
import { ADMIN_ONLY, createPageSchema, type Endpoint } from "./endpoint";
import { classFieldsSchema } from "./slots";

const weekdaysField = z
  .array(weekdayField)
  .min(1)
  .max(7)
  .overwrite((weekdays) => [...new Set(weekdays)]);

const templateSchema = z
  .object({
    id: z.string(),
    weekday: z.number(),
    start_time: z.string(),
    duration_min: z.number(),
    teacher_id: z.string().nullable(),
    teacher_name: z.string().nullable(),
    capacity: z.number(),
    active: z.boolean(),
    first_date: z.string().nullable(),
    last_date: z.string().nullable(),
  })
  .meta({ id: "SlotTemplate" });

const templateFieldsSchema = classFieldsSchema.extend({
  first_date: allowBlank(dateField),
  last_date: allowBlank(dateField),
  confirm: confirmField,
});

export const newTemplatesSchema = templateFieldsSchema.extend({ weekdays: weekdaysField });

export const templateChangesSchema = templateFieldsSchema.partial().extend({
  weekday: weekdayField.optional(),
  active: z.boolean().optional(),
  effective_from: allowBlank(dateField),
  move_booked: z.boolean().optional(),
  cancel_booked: z.boolean().optional(),
});

export const templateDeletionSchema = z.object({
  effective_from: allowBlank(dateField),
  confirm: confirmField,
  cancel_booked: z.stringbool().optional(),
});

export const weekdayCopySchema = z.strictObject({
  source_weekday: weekdayField,
  weekdays: weekdaysField,
  confirm: confirmField,
});

export type SlotTemplate = z.infer<typeof templateSchema>;
export type NewTemplates = z.infer<typeof newTemplatesSchema>;
export type TemplateChanges = z.infer<typeof templateChangesSchema>;
export type TemplateDeletion = z.infer<typeof templateDeletionSchema>;
export type WeekdayCopy = z.infer<typeof weekdayCopySchema>;

const templateListSchema = createPageSchema(templateSchema);

export const templateEndpoints = {
  list: {
    method: "GET",
    path: "/slot-templates",
    summary: "List the weekly classes that have not ended",
    access: ADMIN_ONLY,
    response: templateListSchema,
  },
  create: {
    method: "POST",
    path: "/slot-templates",
    summary: "Add a weekly class to one or more weekdays",
    access: ADMIN_ONLY,
    body: newTemplatesSchema,
    successStatus: 201,
    response: templateListSchema,
  },
  copyWeekday: {
    method: "POST",
    path: "/slot-templates/copy",
    summary: "Copy one weekday's classes to other weekdays",
    access: ADMIN_ONLY,
    body: weekdayCopySchema,
    successStatus: 201,
    response: templateListSchema,
  },
  update: {
    method: "PATCH",
    path: "/slot-templates/:id",
    summary: "Edit or pause a weekly class. With effective_from, returns the new season's template",
    access: ADMIN_ONLY,
    params: idParams,
    body: templateChangesSchema,
    response: templateSchema.extend(affectedListSchema.shape),
  },
  delete: {
    method: "DELETE",
    path: "/slot-templates/:id",
    summary: "Delete a weekly class, now or from effective_from",
    access: ADMIN_ONLY,
    params: idParams,
    query: templateDeletionSchema,
    response: affectedListSchema,
  },
} satisfies Record<string, Endpoint>;
