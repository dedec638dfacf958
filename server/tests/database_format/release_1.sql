-- The database format of release 1, with fictional rows. test_release_1.py reads it.

CREATE TABLE `alembic_version` (
  `version_num` varchar(32) NOT NULL,
  PRIMARY KEY (`version_num`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `alembic_version` VALUES ('0001');

CREATE TABLE `account` (
  `id` varchar(32) NOT NULL,
  `provider` varchar(32) NOT NULL,
  `subject` varchar(255) NOT NULL,
  `display_name` varchar(20) NOT NULL,
  `generated_name` varchar(20) NOT NULL,
  `sync_sequence` bigint NOT NULL,
  `created_at` bigint NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `uq_account_provider_subject` (`provider`,`subject`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `account` VALUES ('d6e8b10711834c50b762a651020eec03', 'google', 'subject:user', '小筆🐦', '黃鸝0577', 3, 1799467200000);

CREATE TABLE `audit_entry` (
  `id` int NOT NULL AUTO_INCREMENT,
  `moderator_email` varchar(254) NOT NULL,
  `action` varchar(32) NOT NULL,
  `target_type` varchar(32) NOT NULL,
  `target_id` varchar(32) DEFAULT NULL,
  `target_label` varchar(255) NOT NULL,
  `changes` json NOT NULL,
  `created_at` bigint NOT NULL,
  PRIMARY KEY (`id`),
  KEY `ix_audit_entry_target_id` (`target_id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `audit_entry` VALUES (1, 'lin@example.com', 'upload', 'dictionary', NULL, 'pending.xlsx', '[]', 1799467200000);
INSERT INTO `audit_entry` VALUES (2, 'lin@example.com', 'set_sensitive', 'story', '091d085ee2bf009ac6d157bd75fde123', '颱風季前，市府增設十二座抽水站', '[{"new_value": "yes", "old_value": "no", "field_name": "sensitive"}]', 1799467200000);

CREATE TABLE `character_reading` (
  `character` varchar(1) NOT NULL,
  `zhuyin` varchar(8) NOT NULL,
  `is_substitute` tinyint(1) NOT NULL,
  PRIMARY KEY (`character`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `character_reading` VALUES ('居', 'ㄐㄩ', 1);

CREATE TABLE `dictionary_upload` (
  `id` int NOT NULL AUTO_INCREMENT,
  `file_name` varchar(60) NOT NULL,
  `byte_count` int NOT NULL,
  `moderator_email` varchar(254) NOT NULL,
  `status` varchar(32) NOT NULL,
  `attempt_count` int NOT NULL,
  `summary` json DEFAULT NULL,
  `error` text,
  `created_at` bigint NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `dictionary_upload` VALUES (1, 'dict_idioms_2020_20260929.zip', 4, 'lin@example.com', 'loaded', 1, '{"version": "2020_20260929", "dict_ref": "教育部《成語典》 2020_20260929", "added_count": 2, "changed_count": 0, "skipped_counts": {}, "unchanged_count": 0}', NULL, 1799467200000);
INSERT INTO `dictionary_upload` VALUES (2, 'pending.xlsx', 4, 'lin@example.com', 'pending', 0, 'null', NULL, 1799467200000);

CREATE TABLE `feed_result` (
  `address` varchar(500) NOT NULL,
  `name` varchar(100) NOT NULL,
  `checked_at` bigint NOT NULL,
  `item_count` int NOT NULL,
  `error` text,
  PRIMARY KEY (`address`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `feed_result` VALUES ('https://example.com/feed.xml', '範例日報', 1799467200000, 1, NULL);

CREATE TABLE `idiom` (
  `id` varchar(32) NOT NULL,
  `text` varchar(32) NOT NULL,
  `zhuyin` varchar(160) NOT NULL,
  `pinyin` varchar(224) NOT NULL,
  `alternate_readings` json NOT NULL,
  `senses` json NOT NULL,
  `definition` text,
  `origin_source` text,
  `origin_story` text,
  `common_error_note` text,
  `synonyms` json NOT NULL,
  `antonyms` json NOT NULL,
  `main_entry_id` varchar(32) DEFAULT NULL,
  `other_main_entry_ids` json NOT NULL,
  `stated_polarity` varchar(32) DEFAULT NULL,
  `dictionary` varchar(32) NOT NULL,
  `dictionary_version` varchar(32) NOT NULL,
  `meaning` text NOT NULL,
  `sense_index` int DEFAULT NULL,
  `meaning_by_lang` json NOT NULL,
  `examples` json NOT NULL,
  `polarity` varchar(32) DEFAULT NULL,
  `describes_events` tinyint(1) DEFAULT NULL,
  `is_idiom` tinyint(1) DEFAULT NULL,
  `speech_text` varchar(32) DEFAULT NULL,
  `enriched_at` bigint DEFAULT NULL,
  `corrected_fields` json NOT NULL,
  PRIMARY KEY (`id`),
  KEY `ix_idiom_main_entry_id` (`main_entry_id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `idiom` VALUES ('未雨綢繆', '未雨綢繆', 'ㄨㄟˋ ㄩˇ ㄔㄡˊ ㄇㄡˊ', 'wèi yǔ chóu móu', '[]', '[{"usage": null, "meaning": "事情發生以前，先做好準備。", "examples": []}]', NULL, NULL, NULL, NULL, '[]', '[]', NULL, '[]', NULL, 'idioms', '2020_20260929', '事情發生以前，先做好準備。', NULL, '{"en": "To get ready before trouble comes.", "ja": "事が起こる前に備えておく。", "ko": "일이 생기기 전에 미리 대비하다."}', '[{"en": "It pays to prepare.", "ja": "備えあれば憂いなし。", "ko": "미리 대비하면 좋다.", "zh-Hant": "未雨綢繆總沒錯。"}]', 'positive', 1, 1, NULL, NULL, '["examples"]');
INSERT INTO `idiom` VALUES ('杯水車薪', '杯水車薪', 'ㄅㄟ ㄕㄨㄟˇ ㄐㄩ ㄒㄧㄣ', 'bēi shuǐ jū xīn', '[{"kind": "second", "pinyin": "bēi shuǐ chē xīn", "zhuyin": "ㄅㄟ ㄕㄨㄟˇ ㄔㄜ ㄒㄧㄣ"}]', '[{"usage": null, "meaning": "力量太小，解決不了問題。", "examples": []}]', NULL, NULL, NULL, NULL, '[]', '[]', NULL, '[]', NULL, 'idioms', '2020_20260929', '力量太小，解決不了問題。', NULL, '{"en": "Far too little.", "ja": "焼け石に水。", "ko": "턱없이 부족하다."}', '[]', 'negative', 1, 1, NULL, NULL, '[]');

CREATE TABLE `leaderboard_state` (
  `id` int NOT NULL,
  `version` bigint NOT NULL,
  `deletion_version` bigint NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `leaderboard_state` VALUES (1, 2, 0);

CREATE TABLE `model_usage` (
  `date` date NOT NULL,
  `step` varchar(32) NOT NULL,
  `call_count` int NOT NULL,
  `prompt_token_count` int NOT NULL,
  `completion_token_count` int NOT NULL,
  PRIMARY KEY (`date`,`step`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `model_usage` VALUES ('2027-01-09', 'triage', 1, 1000, 234);

CREATE TABLE `moderator` (
  `email` varchar(254) NOT NULL,
  `password_hash` varchar(255) NOT NULL,
  PRIMARY KEY (`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `moderator` VALUES ('lin@example.com', '$argon2id$v=19$m=65536,t=3,p=4$hOEPG3IlmwD19YVeWlFH1Q$vMA6T5gB7JwXDtXEreBS/CtzRuczib7XaFE2cYYjYTI');

CREATE TABLE `pipeline_run` (
  `id` int NOT NULL AUTO_INCREMENT,
  `started_at` bigint NOT NULL,
  `finished_at` bigint DEFAULT NULL,
  `error` text,
  `prompt_token_count` int NOT NULL,
  `completion_token_count` int NOT NULL,
  PRIMARY KEY (`id`),
  KEY `ix_pipeline_run_started_at` (`started_at`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `pipeline_run` VALUES (1, 1799467200000, 1799467200000, NULL, 0, 0);

CREATE TABLE `account_session` (
  `id` varchar(32) NOT NULL,
  `user_id` varchar(32) NOT NULL,
  `expires_at` bigint NOT NULL,
  PRIMARY KEY (`id`),
  KEY `ix_account_session_user_id` (`user_id`),
  CONSTRAINT `fk_account_session_user_id` FOREIGN KEY (`user_id`) REFERENCES `account` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `account_session` VALUES ('53163dd11cb44468ae316ecfec3505f8', 'd6e8b10711834c50b762a651020eec03', 1831003200000);

CREATE TABLE `apple_grant` (
  `id` int NOT NULL AUTO_INCREMENT,
  `user_id` varchar(32) DEFAULT NULL,
  `client_id` varchar(255) NOT NULL,
  `refresh_token` text NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `uq_apple_grant_user_id_client_id` (`user_id`,`client_id`),
  CONSTRAINT `fk_apple_grant_user_id` FOREIGN KEY (`user_id`) REFERENCES `account` (`id`) ON DELETE SET NULL
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `apple_grant` VALUES (1, 'd6e8b10711834c50b762a651020eec03', 'stub-client', 'stub-refresh-token');

CREATE TABLE `daily_score` (
  `user_id` varchar(32) NOT NULL,
  `date` date NOT NULL,
  `learned_count` int NOT NULL,
  `version` bigint NOT NULL,
  PRIMARY KEY (`user_id`,`date`),
  KEY `ix_daily_score_date_version_learned_count` (`date`,`version`,`learned_count`),
  CONSTRAINT `fk_daily_score_user_id` FOREIGN KEY (`user_id`) REFERENCES `account` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `daily_score` VALUES ('d6e8b10711834c50b762a651020eec03', '2027-01-09', 7, 2);

CREATE TABLE `dictionary_upload_chunk` (
  `upload_id` int NOT NULL,
  `byte_offset` int NOT NULL,
  `content` mediumblob NOT NULL,
  PRIMARY KEY (`upload_id`,`byte_offset`),
  CONSTRAINT `fk_dictionary_upload_chunk_upload_id` FOREIGN KEY (`upload_id`) REFERENCES `dictionary_upload` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `dictionary_upload_chunk` VALUES (2, 0, 0x504b0304);

CREATE TABLE `enrichment_failure` (
  `idiom_id` varchar(32) NOT NULL,
  `failed_at` bigint NOT NULL,
  `reason` text NOT NULL,
  PRIMARY KEY (`idiom_id`),
  CONSTRAINT `fk_enrichment_failure_idiom_id` FOREIGN KEY (`idiom_id`) REFERENCES `idiom` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `enrichment_failure` VALUES ('杯水車薪', 1799467200000, 'translation: the reply has no entry for this headword');

CREATE TABLE `favorite` (
  `user_id` varchar(32) NOT NULL,
  `sequence` bigint NOT NULL,
  `updated_at` bigint NOT NULL,
  `clamped_digests` json NOT NULL,
  `idiom_id` varchar(32) NOT NULL,
  `note` text NOT NULL,
  `created_at` bigint NOT NULL,
  `deleted` tinyint(1) NOT NULL,
  `seen_note_stamps` json NOT NULL,
  `overwritten` json DEFAULT NULL,
  PRIMARY KEY (`user_id`,`idiom_id`),
  KEY `ix_favorite_user_id_sequence` (`user_id`,`sequence`),
  CONSTRAINT `fk_favorite_user_id` FOREIGN KEY (`user_id`) REFERENCES `account` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `favorite` VALUES ('d6e8b10711834c50b762a651020eec03', 2, 1799467200000, '["dd235d34f5f66626"]', '未雨綢繆', '颱風季前要記得𠟃', 500, 0, '[1000]', '{"note": "草稿", "deleted": false, "idiomId": "未雨綢繆", "createdAt": 500, "updatedAt": 1000, "seenNoteStamps": []}');

CREATE TABLE `moderator_session` (
  `token_hash` varchar(64) NOT NULL,
  `moderator_email` varchar(254) NOT NULL,
  `expires_at` bigint NOT NULL,
  PRIMARY KEY (`token_hash`),
  KEY `fk_moderator_session_moderator_email` (`moderator_email`),
  CONSTRAINT `fk_moderator_session_moderator_email` FOREIGN KEY (`moderator_email`) REFERENCES `moderator` (`email`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `moderator_session` VALUES ('f023db91bd3976a0fbbe73f813767c8dff4673747fb3e17db7ba5df2bfa940a9', 'lin@example.com', 1799510400000);

CREATE TABLE `news_story` (
  `id` varchar(32) NOT NULL,
  `date` date NOT NULL,
  `category` varchar(32) NOT NULL,
  `sensitive` tinyint(1) NOT NULL,
  `status` varchar(32) NOT NULL,
  `source_name` varchar(100) NOT NULL,
  `source_author` varchar(100) DEFAULT NULL,
  `source_url` varchar(1000) NOT NULL,
  `source_text` text NOT NULL,
  `name_forms` json NOT NULL,
  `positive_idiom_id` varchar(32) NOT NULL,
  `negative_idiom_id` varchar(32) NOT NULL,
  `headline_by_lang` json NOT NULL,
  `summary_by_lang` json NOT NULL,
  `positive_text_by_lang` json NOT NULL,
  `negative_text_by_lang` json NOT NULL,
  `created_at` bigint NOT NULL,
  `corrected_at` bigint DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `fk_news_story_negative_idiom_id` (`negative_idiom_id`),
  KEY `fk_news_story_positive_idiom_id` (`positive_idiom_id`),
  KEY `ix_news_story_date` (`date`),
  CONSTRAINT `fk_news_story_negative_idiom_id` FOREIGN KEY (`negative_idiom_id`) REFERENCES `idiom` (`id`),
  CONSTRAINT `fk_news_story_positive_idiom_id` FOREIGN KEY (`positive_idiom_id`) REFERENCES `idiom` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `news_story` VALUES ('091d085ee2bf009ac6d157bd75fde123', '2027-01-09', 'society', 1, 'live', '範例日報', NULL, 'https://example.com/news/pumping-stations', '市府宣布增設十二座抽水站，五月前完工；部分老舊下水道尚未編列更新預算。', '["王小明"]', '未雨綢繆', '杯水車薪', '{"en": "City adds twelve pumping stations", "ja": "台風を前にポンプ場を増設", "ko": "태풍철 앞두고 배수 펌프장 증설", "zh-Hant": "颱風季前，市府增設十二座抽水站"}', '{"en": "The stations open by May. Some old sewers still await repair.", "ja": "ポンプ場は5月までに完成するが、古い下水道は残る。", "ko": "펌프장은 5월까지 완공되며 낡은 하수도는 아직 그대로다.", "zh-Hant": "抽水站將在五月前完工，部分老舊下水道仍待更新。"}', '{"en": "The city is getting ready before the storms arrive.", "ja": "市は台風が来る前に備えを固めた。", "ko": "시는 태풍이 오기 전에 미리 대비했다.", "zh-Hant": "市府未雨綢繆，趕在颱風來臨前補強排水。"}', '{"en": "With the old pipes in place, more pumps may be far too little.", "ja": "古い管のままでは焼け石に水かもしれない。", "ko": "낡은 관이 그대로라면 턱없이 부족할 수 있다.", "zh-Hant": "管線沒換，多幾座抽水站恐怕只是杯水車薪。"}', 1799467200000, NULL);

CREATE TABLE `run_item` (
  `id` int NOT NULL AUTO_INCREMENT,
  `run_id` int NOT NULL,
  `story_id` varchar(32) NOT NULL,
  `title` varchar(300) NOT NULL,
  `source_name` varchar(100) NOT NULL,
  `source_author` varchar(100) DEFAULT NULL,
  `source_url` varchar(1000) NOT NULL,
  `source_text` text NOT NULL,
  `outcome` varchar(32) NOT NULL,
  `reason_code` varchar(32) DEFAULT NULL,
  `reason` text,
  `attempt_count` int NOT NULL,
  `replies` json NOT NULL,
  `updated_at` bigint NOT NULL,
  PRIMARY KEY (`id`),
  KEY `ix_run_item_run_id` (`run_id`),
  KEY `ix_run_item_story_id` (`story_id`),
  CONSTRAINT `fk_run_item_run_id` FOREIGN KEY (`run_id`) REFERENCES `pipeline_run` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `run_item` VALUES (1, 1, '091d085ee2bf009ac6d157bd75fde123', '市府增設抽水站', '範例日報', NULL, 'https://example.com/news/pumping-stations', '', 'published', NULL, NULL, 0, '{}', 1799467200000);

CREATE TABLE `wrong_item` (
  `user_id` varchar(32) NOT NULL,
  `sequence` bigint NOT NULL,
  `updated_at` bigint NOT NULL,
  `clamped_digests` json NOT NULL,
  `ref_id` varchar(32) NOT NULL,
  `kind` varchar(32) NOT NULL,
  `miss_count` int NOT NULL,
  `streak` int NOT NULL,
  `last_seen` bigint NOT NULL,
  `cleared` tinyint(1) NOT NULL,
  PRIMARY KEY (`user_id`,`ref_id`,`kind`),
  KEY `ix_wrong_item_user_id_sequence` (`user_id`,`sequence`),
  CONSTRAINT `fk_wrong_item_user_id` FOREIGN KEY (`user_id`) REFERENCES `account` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `wrong_item` VALUES ('d6e8b10711834c50b762a651020eec03', 3, 1000, '[]', '未雨綢繆', 'quiz', 3, 0, 500, 0);

CREATE TABLE `report` (
  `id` varchar(36) NOT NULL,
  `story_id` varchar(32) DEFAULT NULL,
  `idiom_id` varchar(32) DEFAULT NULL,
  `reason` varchar(32) NOT NULL,
  `text` varchar(300) NOT NULL,
  `created_at` bigint NOT NULL,
  `reviewed_at` bigint DEFAULT NULL,
  `mailed_at` bigint DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `fk_report_idiom_id` (`idiom_id`),
  KEY `fk_report_story_id` (`story_id`),
  KEY `ix_report_reviewed_at` (`reviewed_at`),
  CONSTRAINT `fk_report_idiom_id` FOREIGN KEY (`idiom_id`) REFERENCES `idiom` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_report_story_id` FOREIGN KEY (`story_id`) REFERENCES `news_story` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `report` VALUES ('b3572e90-c1a4-4fdd-b86f-a8818fa4c84c', '091d085ee2bf009ac6d157bd75fde123', NULL, 'factual_error', '抽水站應該是十一座。', 1799467200000, NULL, NULL);
